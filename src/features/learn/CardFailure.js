import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ErrorState, ScreenScrollView} from '../../components/index.js';

/** Replaces a card that failed to load. onSkip and onFinish are optional. */
const CardFailure = ({errorKind, onRetry, onSkip, onFinish}) => {
  const {t} = useTranslation('learn');

  return (
    <ScreenScrollView>
      <ErrorState errorKind={errorKind} onRetry={onRetry}>
        <View>
          {onSkip && (
            <Button variant="text" label={t('card.skip')} onPress={onSkip} />
          )}
          {onFinish && (
            <Button
              variant="text"
              label={t('card.finish')}
              onPress={onFinish}
            />
          )}
        </View>
      </ErrorState>
    </ScreenScrollView>
  );
};

export default CardFailure;
