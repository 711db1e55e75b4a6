import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Divider, Icon} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import RelatedWordRow from './RelatedWordRow.js';
import Tag from './Tag.js';
import WrappingRow from './WrappingRow.js';

const ICONS_BY_KIND = {
  compound: 'puzzle-outline',
  untranslated: 'puzzle-outline',
  derivation: 'source-branch',
  name: 'card-account-details-outline',
  number: 'numeric',
  abbreviation: 'format-letter-case',
  unknown: 'help-circle-outline',
};

const CERTAIN_KINDS = ['number', 'abbreviation', 'unknown'];

/** Describes a word that has no entry or no translation, and lists its parts, if any. */
const WordKindCard = ({kind, analysis, onOpenWord}) => {
  const {t} = useTranslation('wordDetail');
  const {parts = [], suffix} = analysis;
  const suffixMeaning = suffix && t(`suffix.${suffix}`, {defaultValue: ''});

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.description}>
        <WrappingRow>
          <Icon name={ICONS_BY_KIND[kind]} color="primary" />
          <AppText role="heading" variant="title" style={styles.title}>
            {t(`kinds.${kind}.title`)}
          </AppText>
          {!CERTAIN_KINDS.includes(kind) && (
            <Tag label={t('kinds.guess')} color="warningContainer" />
          )}
        </WrappingRow>
        <AppText variant="secondary" color="secondaryText">
          {t(`kinds.${kind}.message`)}
        </AppText>
      </View>
      {parts.map(({surface, ...part}, index) => (
        <RelatedWordRow
          key={index}
          word={part}
          note={surface === part.lemma ? null : surface}
          onPress={onOpenWord}
        />
      ))}
      {Boolean(suffixMeaning) && (
        <>
          <Divider />
          <View style={styles.suffix}>
            <AppText variant="estonianTitle">-{suffix}</AppText>
            <AppText variant="secondary" color="secondaryText">
              {suffixMeaning}
            </AppText>
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginTop: GAP},
  description: {gap: 6, padding: 16},
  suffix: {paddingHorizontal: 16, paddingVertical: 10},
  title: {flexShrink: 1},
});

export default WordKindCard;
