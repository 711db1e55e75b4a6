import {useState} from 'react';
import {Screen, useScreenActions} from '../../components/index.js';
import SessionLoader from './SessionLoader.js';

const FlashcardsScreen = ({route}) => {
  const {closeScreen} = useScreenActions();
  const [sessionNumber, setSessionNumber] = useState(1);

  return (
    <Screen>
      <SessionLoader
        key={sessionNumber}
        deck={route.params.deck}
        level={route.params.level}
        onRepeat={() => setSessionNumber(sessionNumber + 1)}
        onClose={closeScreen}
      />
    </Screen>
  );
};

export default FlashcardsScreen;
