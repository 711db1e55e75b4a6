import {useState} from 'react';
import {Screen} from '../../components/index.js';
import SessionLoader from './SessionLoader.js';

const FlashcardsScreen = ({route, navigation}) => {
  const [sessionNumber, setSessionNumber] = useState(1);

  return (
    <Screen>
      <SessionLoader
        key={sessionNumber}
        deck={route.params.deck}
        level={route.params.level}
        onRepeat={() => setSessionNumber(sessionNumber + 1)}
        onClose={() => navigation.goBack()}
      />
    </Screen>
  );
};

export default FlashcardsScreen;
