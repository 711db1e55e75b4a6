import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/index.js';

export const PICTURE_SIZE = 92;

const WordPicture = ({source, lemma, onError}) => {
  const {t} = useTranslation('wordDetail');
  return (
    <Card color="pictureBackground" style={styles.frame}>
      <Image
        accessible
        accessibilityLabel={t('picture', {lemma})}
        source={source}
        cachePolicy="disk"
        contentFit="contain"
        style={styles.image}
        onError={onError}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  frame: {width: PICTURE_SIZE, height: PICTURE_SIZE, padding: 12},
  image: {flex: 1},
});

export default WordPicture;
