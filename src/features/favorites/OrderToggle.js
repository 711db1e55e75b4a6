import {useTranslation} from 'react-i18next';
import {Pill} from '../../components/index.js';

const ORDERS = {
  alphabet: {icon: 'sort-alphabetical-ascending', nextOrder: 'date'},
  date: {icon: 'sort-clock-descending-outline', nextOrder: 'alphabet'},
};

const OrderToggle = ({order, onChange}) => {
  const {t} = useTranslation('favorites');
  const {icon, nextOrder} = ORDERS[order];
  const label = t(`orders.${order}`);

  return (
    <Pill
      variant="tonal"
      icon={icon}
      label={label}
      aria-label={t('orderLabel', {order: label})}
      onPress={() => onChange(nextOrder)}
    />
  );
};

export default OrderToggle;
