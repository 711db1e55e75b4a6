import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  Icon,
  ScreenFooter,
  ScreenScrollView,
  StateView,
} from '../../components/index.js';
import {GAP} from '../../theme/index.js';

const FIRST_TEST_RULES = [
  {name: 'words', icon: 'format-list-checks'},
  {name: 'time', icon: 'timer-sand'},
  {name: 'guessing', icon: 'help-circle-outline'},
];
const RETAKE_RULES = [...FIRST_TEST_RULES, {name: 'retake', icon: 'refresh'}];

const PlacementIntro = ({isReady, isRetake, onStart}) => {
  const {t} = useTranslation('placement');
  const rules = isRetake ? RETAKE_RULES : FIRST_TEST_RULES;

  return (
    <>
      <ScreenScrollView>
        <StateView
          icon="timer-outline"
          title={t('intro.title')}
          message={t('intro.message')}
        />
        <Card style={styles.rules}>
          {rules.map(({name, icon}) => (
            <View key={name} style={styles.rule}>
              <Icon name={icon} color="primary" />
              <AppText style={styles.ruleText}>
                {t(`intro.rules.${name}`)}
              </AppText>
            </View>
          ))}
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t(isReady ? 'intro.start' : 'intro.loading')}
          isLoading={!isReady}
          onPress={onStart}
        />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  rules: {gap: 16},
  rule: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  ruleText: {flex: 1},
});

export default PlacementIntro;
