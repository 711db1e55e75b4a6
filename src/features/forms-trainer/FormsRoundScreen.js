import {useState} from 'react';
import {Screen, useScreenActions} from '../../components/index.js';
import FormsRound from './FormsRound.js';

const FormsRoundScreen = ({route}) => {
  const {closeScreen} = useScreenActions();
  const {kind} = route.params;
  const [level, setLevel] = useState(route.params.level);
  const [roundNumber, setRoundNumber] = useState(1);

  function startRound(nextLevel) {
    setLevel(nextLevel);
    setRoundNumber(roundNumber + 1);
  }

  return (
    <Screen avoidsKeyboard>
      <FormsRound
        key={roundNumber}
        kind={kind}
        level={level}
        onStartRound={startRound}
        onClose={closeScreen}
      />
    </Screen>
  );
};

export default FormsRoundScreen;
