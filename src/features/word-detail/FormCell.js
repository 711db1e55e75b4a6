import {StyleSheet, Text, View} from 'react-native';
import {AppText} from '../../components/index.js';
import {splitEnding} from '../../linguistics/paradigm/splitEnding.js';
import {FONTS, useColors} from '../../theme/index.js';
import {CELL_BORDER_WIDTH, CELL_INSET} from './tableLayout.js';

/** The variants of one form with their endings emphasised; outlined if it is markedCode. */
const FormCell = ({cell, lemma, markedCode, caption, style}) => {
  const colors = useColors();
  const hasForms = cell.forms.length > 0;
  const isMarked = hasForms && cell.codes.includes(markedCode);

  function renderForm(form) {
    const {stem, ending, rest} = splitEnding(form, lemma);
    return (
      <AppText key={`${form.prefix} ${form.value}`} variant="estonianBody">
        {Boolean(form.prefix) && (
          <Text style={{color: colors.secondaryText}}>{form.prefix} </Text>
        )}
        {/* Dictionaries put a doubtful form in parentheses. */}
        {form.isQuestionable && '('}
        {stem}
        <Text style={[styles.ending, {color: colors.primary}]}>{ending}</Text>
        {rest}
        {form.isQuestionable && ')'}
      </AppText>
    );
  }

  return (
    <View style={style}>
      <View
        testID="form-cell"
        accessible={hasForms}
        accessibilityLanguage="et"
        aria-selected={isMarked}
        style={[
          styles.cell,
          caption && styles.captionedCell,
          isMarked && styles.markedCell,
          isMarked && {
            borderColor: colors.primary,
            backgroundColor: colors.primaryContainer,
          },
        ]}>
        {hasForms && caption && (
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.caption}>
            {caption}
          </AppText>
        )}
        <View style={styles.forms}>{cell.forms.map(renderForm)}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: CELL_INSET,
    paddingVertical: 3,
    borderRadius: 10,
  },
  markedCell: {
    paddingHorizontal: CELL_INSET - CELL_BORDER_WIDTH,
    paddingVertical: 3 - CELL_BORDER_WIDTH,
    borderWidth: CELL_BORDER_WIDTH,
  },
  captionedCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  caption: {minWidth: 60},
  forms: {maxWidth: '100%'},
  ending: {fontFamily: FONTS.estonianSemibold},
});

export default FormCell;
