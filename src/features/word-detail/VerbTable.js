import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider} from '../../components/index.js';
import ExpandButton from './ExpandButton.js';
import VerbGroup from './VerbGroup.js';

const MAIN_CATEGORIES = ['present', 'past'];

const containsCode = ({personCells, rows}, formCode) =>
  [...personCells, ...rows.map(row => row.cell)].some(cell =>
    cell.codes.includes(formCode),
  );

/** Shows groups, a result of buildVerbTable. The group of markedCode is always visible. */
const VerbTable = ({groups, lemma, markedCode}) => {
  const {t} = useTranslation('wordDetail');
  const [isExpanded, setIsExpanded] = useState(false);

  const mainGroups = groups.filter(
    group =>
      MAIN_CATEGORIES.includes(group.category) ||
      containsCode(group, markedCode),
  );

  return (
    <Card isPadded={false}>
      {(isExpanded ? groups : mainGroups).map((group, index) => (
        <Fragment key={group.category}>
          {index > 0 && <Divider />}
          <VerbGroup group={group} lemma={lemma} markedCode={markedCode} />
        </Fragment>
      ))}
      {mainGroups.length < groups.length && (
        <ExpandButton
          label={t(isExpanded ? 'forms.fewer' : 'forms.allForms')}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Card>
  );
};

export default VerbTable;
