import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/index.js';
import Tag from './Tag.js';
import WrappingRow from './WrappingRow.js';

const formatQuestion = government => `${government.replace(/\?$/, '')}?`;

/** The questions that a word's complements answer: "helistama" takes "kellele?". */
const GovernmentList = ({governments, style}) => {
  const {t} = useTranslation('wordDetail');

  if (governments.length === 0) {
    return null;
  }
  return (
    <WrappingRow style={style}>
      <AppText variant="secondary" color="secondaryText">
        {t('senses.government')}
      </AppText>
      {governments.map(government => (
        <Tag
          key={government}
          label={formatQuestion(government)}
          color="primaryContainer"
          variant="estonianSecondary"
        />
      ))}
    </WrappingRow>
  );
};

export default GovernmentList;
