import {ErrorState, ScreenScrollView} from '../../components/index.js';
import EmptyResult from './EmptyResult.js';
import ResultList from './ResultList.js';
import ResultNotices from './ResultNotices.js';
import ResultSkeleton from './ResultSkeleton.js';
import {useSearchResult} from './useSearchResult.js';

const NO_SECTIONS = [];

/** Everything below the field while it has text. queryText is '' until the debounce ends. */
const SearchResults = ({
  queryText,
  direction,
  isTruncated,
  isCompact,
  ...actions
}) => {
  const {
    data: result,
    error,
    isFetching,
    refetch,
  } = useSearchResult(queryText, direction);

  if (error && !isFetching) {
    return (
      <ScreenScrollView>
        <ErrorState
          isCompact={isCompact}
          errorKind={error.kind}
          onRetry={refetch}
        />
      </ScreenScrollView>
    );
  }

  const renderEmptyState = () => {
    if (result?.offersSentence) return null;
    return !result || isFetching ? (
      <ResultSkeleton />
    ) : (
      <EmptyResult
        result={result}
        direction={direction}
        isCompact={isCompact}
        onRetry={refetch}
        {...actions}
      />
    );
  };

  return (
    <ResultList
      // A new term starts at the top, with its sections collapsed.
      key={result?.query.term}
      term={result?.query.term}
      sections={result?.sections ?? NO_SECTIONS}
      header={
        <ResultNotices
          result={result}
          isTruncated={isTruncated}
          isFetching={isFetching}
          onRetry={refetch}
          onTranslate={actions.onTranslate}
        />
      }
      emptyState={renderEmptyState()}
    />
  );
};

export default SearchResults;
