// The suffix and the last consonant of the root, which may alternate.
const PERFECTIVE_ENDING = /.(ну|[аеиіыя])?т[ьи]$/;

export const removeReflexive = verb => verb.replace(/с[яь]$/, '');

const hasImperfectiveSuffix = verb => /[ая]т[ьи]$/.test(verb);

const isReflexive = verb => removeReflexive(verb) !== verb;

/** делать / сделать (do) */
const differsByPrefix = (imperfective, perfective) =>
  perfective !== imperfective &&
  perfective.endsWith(imperfective) &&
  !perfective.includes(' ');

/** получать / получить (get), спрашивать / спросить (ask) */
function differsBySuffix(imperfective, perfective) {
  if (isReflexive(imperfective) !== isReflexive(perfective)) return false;
  const [first, second] = [imperfective, perfective].map(verb =>
    removeReflexive(verb).replaceAll('о', 'а'),
  );
  const stem = second.replace(PERFECTIVE_ENDING, '');
  return (
    stem.length > 1 &&
    hasImperfectiveSuffix(first) &&
    (!hasImperfectiveSuffix(second) || first.length > second.length) &&
    first.startsWith(stem)
  );
}

const isAspectPair = (imperfective, perfective) =>
  differsByPrefix(imperfective, perfective) ||
  differsBySuffix(imperfective, perfective);

function findPair({text, values}, irregularPerfectives) {
  const irregularPair = Object.entries(irregularPerfectives).find(pair =>
    pair.includes(text),
  );
  if (irregularPair) return irregularPair;
  const index = values.indexOf(text);
  const neighbours = [values[index + 1], values[index - 1]].filter(Boolean);
  const imperfective = neighbours.find(value => isAspectPair(value, text));
  if (imperfective) return [imperfective, text];
  return [text, neighbours.find(value => isAspectPair(text, value)) ?? text];
}

/**
 * Returns {imperfective, perfective, neutral} for a verb equivalent. The
 * dictionary lists the two aspects next to each other. neutral is the aspect to
 * use without evidence: a verb whose imperfective is the derived one names an
 * event (happen, arrive), and any other an activity (read, work).
 */
export function findAspects(
  equivalent,
  {irregularPerfectives, irregularActivities},
) {
  const [imperfective, perfective] = findPair(equivalent, irregularPerfectives);
  const isActivity =
    differsByPrefix(imperfective, perfective) ||
    irregularActivities.includes(imperfective);
  return {
    imperfective,
    perfective,
    neutral: isActivity ? equivalent.text : perfective,
  };
}
