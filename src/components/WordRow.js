import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText.js';
import GlossText from './GlossText.js';
import LevelBadge from './LevelBadge.js';
import ListRow from './ListRow.js';
import Skeleton from './Skeleton.js';

/**
 * A headword with a short note, its gloss ({text, lang} or null) and its level.
 * lang is the translation language. footer appears below the gloss;
 * leading and trailing appear at the ends of the row.
 */
const WordRow = ({
  title,
  note,
  gloss,
  isGlossLoading = false,
  lang,
  cefr,
  footer,
  leading,
  trailing,
  ...props
}) => {
  const {t} = useTranslation();

  return (
    <ListRow {...props}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="estonianTitle" style={styles.shrink}>
            {title}
          </AppText>
          {Boolean(note) && (
            <AppText
              variant="secondary"
              color="secondaryText"
              style={styles.shrink}>
              {note}
            </AppText>
          )}
        </View>
        {isGlossLoading ? (
          <Skeleton width={120} height={12} style={styles.glossSkeleton} />
        ) : (
          <GlossText
            gloss={gloss ?? {text: t('tapForDefinition'), lang}}
            lang={lang}
          />
        )}
        {footer}
      </View>
      {cefr && <LevelBadge level={cefr} />}
      {trailing}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  texts: {flex: 1},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  shrink: {flexShrink: 1, minWidth: 0},
  glossSkeleton: {marginVertical: 4},
});

export default WordRow;
