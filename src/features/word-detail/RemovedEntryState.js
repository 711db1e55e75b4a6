import {useTranslation} from 'react-i18next';
import {Button, StateView} from '../../components/index.js';

/**
 * The state of a word whose id Ekilex no longer knows. It also offers Retry,
 * because Ekilex reports that with an empty response, as a faulty proxy might.
 */
const RemovedEntryState = ({word: {lemma, pos}, onOpenWord, onRetry}) => {
  const {t} = useTranslation('wordDetail');
  return (
    <StateView
      icon="book-remove-outline"
      title={t('common:errors.notFound.title')}
      message={t('removed.message')}
      action={{
        label: t('removed.action'),
        icon: 'magnify',
        onPress: () => onOpenWord({wordId: null, lemma, pos}),
      }}>
      <Button
        variant="text"
        label={t('common:retry')}
        onPress={() => onRetry()}
      />
    </StateView>
  );
};

export default RemovedEntryState;
