import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../services/hooks/index.js';

const NO_FORM_CODES = [];

/**
 * Returns {glosses, isGlossLoading, mainTranslation, formCodes} of a result row.
 * What the row does not carry is requested only once isSeen is true.
 */
export function useRowDetails(row, {lang, isSeen}) {
  const {search} = useServices();
  const glossQuery = useQuery({
    queryKey: ['rowGlosses', row.wordId],
    queryFn: ({signal}) => search.loadRowGlosses(row, {signal}),
    enabled: isSeen && !row.glosses,
  });
  const mainTranslationQuery = useQuery({
    queryKey: ['rowMainTranslation', row.wordId, row.glosses?.[lang]],
    queryFn: ({signal}) => search.loadRowMainTranslation(row, {lang, signal}),
    enabled: isSeen && row.direction === 'x-et' && Boolean(row.glosses),
  });
  const formQuery = useQuery({
    queryKey: ['rowFormCodes', row.wordId, row.form],
    queryFn: ({signal}) => search.loadRowFormCodes(row, {signal}),
    enabled: isSeen && row.form !== null,
  });

  return {
    glosses: row.glosses ?? glossQuery.data,
    isGlossLoading: !row.glosses && glossQuery.isPending,
    mainTranslation: mainTranslationQuery.data,
    formCodes: formQuery.data ?? NO_FORM_CODES,
  };
}
