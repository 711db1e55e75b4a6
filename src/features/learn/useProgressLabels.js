import {useTranslation} from 'react-i18next';

/** Returns the texts of one level's progress, and their summary for screen readers. */
export function useProgressLabels({
  level,
  percent,
  confirmedCount,
  totalWords,
}) {
  const {t} = useTranslation('learn');
  const nameLabel = t(`levelNames.${level}`);
  const percentLabel = t('percent', {percent});
  const countLabel =
    totalWords > 0
      ? t('confirmed', {confirmedCount, totalWords})
      : t('notStarted');

  return {
    nameLabel,
    percentLabel,
    countLabel,
    summaryLabel: `${level} ${nameLabel}, ${percentLabel}, ${countLabel}`,
  };
}
