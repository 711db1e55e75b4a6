import {useTranslation} from 'react-i18next';
import {ErrorState, StateView} from '../../components/index.js';

/** Explains a finished result that has no rows, and offers the next step. */
const EmptyResult = ({
  result: {query, errorKind},
  direction,
  onRetry,
  onClear,
  onTranslate,
  onResetDirection,
}) => {
  const {t} = useTranslation('search');
  const titleValues = {query: query.term || query.text};
  const createAction = (labelKey, onPress) => ({
    variant: 'tonal',
    label: t(labelKey),
    onPress,
  });

  if (errorKind === 'offline' && query.term) {
    return (
      <StateView
        icon="cloud-off-outline"
        title={t('notSaved.title', titleValues)}
        message={t('notSaved.message')}
        action={createAction('notSaved.showHistory', onClear)}
      />
    );
  }
  if (errorKind && query.term) {
    return <ErrorState errorKind={errorKind} onRetry={onRetry} />;
  }
  if (direction !== 'auto') {
    return (
      <StateView
        icon="swap-horizontal"
        title={t('noEntries.title', titleValues)}
        message={t('noEntries.oneDirection')}
        action={createAction(
          'noEntries.searchBothDirections',
          onResetDirection,
        )}
      />
    );
  }
  if (query.wordCount > 1) {
    return (
      <StateView
        icon="translate"
        title={t(
          query.term ? 'noEntries.title' : 'notEstonian.title',
          titleValues,
        )}
        message={t('notEstonian.message')}
        action={createAction('notEstonian.translateAnyway', onTranslate)}
      />
    );
  }
  return (
    <StateView
      icon="book-search-outline"
      title={t('noEntries.title', titleValues)}
      message={t('noEntries.message')}
      action={createAction('noEntries.tryAnotherWord', onClear)}
    />
  );
};

export default EmptyResult;
