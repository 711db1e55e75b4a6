import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {FailureBanner} from '../../components/index.js';
import {
  useIsOnline,
  useLevelIndexSnapshot,
  useServices,
} from '../../services/hooks/index.js';

/** Says why the level lists, or some of their words, are unavailable. */
const WordListNotice = ({style}) => {
  const {t} = useTranslation('learn');
  const {levelIndex} = useServices();
  const isOnline = useIsOnline();
  const hasIndex = useLevelIndexSnapshot() !== null;
  const {isError, refetch} = useQuery({
    queryKey: ['levelLists'],
    queryFn: () => levelIndex.load(),
    enabled: !hasIndex,
  });

  if (!isOnline) {
    const message = t(hasIndex ? 'notices.offline' : 'notices.listsOffline');
    return <FailureBanner isOffline message={message} style={style} />;
  }
  if (isError && !hasIndex) {
    return (
      <FailureBanner
        message={t('notices.listsFailed')}
        onRetry={refetch}
        style={style}
      />
    );
  }
  return null;
};

export default WordListNotice;
