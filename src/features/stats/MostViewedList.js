import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  CardRow,
  SectionLabel,
  useScreenActions,
  WordRow,
} from '../../components/index.js';
import {pickGloss} from '../../linguistics/glosses.js';
import {useTranslationLang, useViewsStore} from '../../store/StoresContext.js';
import EmptySection from './EmptySection.js';
import {selectMostViewed} from './selectMostViewed.js';

const MostViewedList = () => {
  const {t} = useTranslation('stats');
  const {openWord, openSearch} = useScreenActions();
  const lang = useTranslationLang();
  const views = selectMostViewed(useViewsStore(state => state.words));

  return (
    <>
      <SectionLabel>{t('mostViewed.title')}</SectionLabel>
      {views.length === 0 && (
        <Card>
          <EmptySection
            icon="eye-outline"
            message={t('mostViewed.empty')}
            action={{
              label: t('mostViewed.lookUp'),
              onPress: openSearch,
            }}
          />
        </Card>
      )}
      {views.map((view, index) => (
        <CardRow key={view.wordId} index={index} rowCount={views.length}>
          <WordRow
            title={view.lemma}
            gloss={pickGloss(view.glosses, lang)}
            lang={lang}
            trailing={
              <AppText variant="secondary" color="secondaryText">
                {t('mostViewed.viewCount', {count: view.count})}
              </AppText>
            }
            onPress={() => openWord({word: view})}
          />
        </CardRow>
      ))}
    </>
  );
};

export default memo(MostViewedList);
