/** Converts "SgN=pood, SgG=poe" to [{code: 'SgN', value: 'pood'}, …]. */
export function parseFormList(formList) {
  return formList.split(',').map(pair => {
    const [code, value] = pair.trim().split('=');
    return {code, value};
  });
}
