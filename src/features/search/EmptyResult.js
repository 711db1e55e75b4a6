import {useTranslation} from 'react-i18next';
import {ErrorState, StateView} from '../../components/index.js';

function selectContent({query, errorKind}, direction, actions) {
  if (errorKind === 'offline' && query.term) {
    return {
      icon: 'cloud-off-outline',
      titleKey: 'notSaved.title',
      messageKey: 'notSaved.message',
      actionKey: 'notSaved.showHistory',
      onPress: actions.onClear,
    };
  }
  if (direction !== 'auto') {
    return {
      icon: 'swap-horizontal',
      titleKey: query.term ? 'noEntries.title' : 'noEntries.generalTitle',
      messageKey: 'noEntries.oneDirection',
      actionKey: 'noEntries.searchBothDirections',
      onPress: actions.onResetDirection,
    };
  }
  if (query.wordCount > 1) {
    return {
      icon: 'translate',
      titleKey: query.term ? 'noEntries.title' : 'notEstonian.title',
      messageKey: 'notEstonian.message',
      actionKey: 'notEstonian.translateAnyway',
      onPress: actions.onTranslate,
    };
  }
  return {
    icon: 'book-search-outline',
    titleKey: 'noEntries.title',
    messageKey: 'noEntries.message',
    actionKey: 'noEntries.tryAnotherWord',
    onPress: actions.onClear,
  };
}

/** Explains a finished result that has no rows, and offers the next step. */
const EmptyResult = ({result, direction, isCompact, onRetry, ...actions}) => {
  const {t} = useTranslation('search');
  const {query, errorKind} = result;

  if (errorKind && errorKind !== 'offline') {
    return (
      <ErrorState
        errorKind={errorKind}
        isCompact={isCompact}
        onRetry={onRetry}
      />
    );
  }
  const {icon, titleKey, messageKey, actionKey, onPress} = selectContent(
    result,
    direction,
    actions,
  );
  return (
    <StateView
      icon={icon}
      isCompact={isCompact}
      title={t(titleKey, {query: query.typedTerm || query.text})}
      message={t(messageKey)}
      action={{variant: 'tonal', label: t(actionKey), onPress}}
    />
  );
};

export default EmptyResult;
