// The emphatic clitic is -ki after a voiceless consonant and -gi elsewhere.
const FORM_WITH_CLITIC = /.([bdfghkpsšt]ki|[^bdfghkpsšt]gi)$/;

/** Returns {host: 'tea', clitic: 'gi'} for "teagi", or null with no clitic. */
export function splitClitic(form) {
  if (!FORM_WITH_CLITIC.test(form)) return null;
  return {host: form.slice(0, -2), clitic: form.slice(-2)};
}
