export {default as BackgroundTasks} from './BackgroundTasks.js';
export {default as RecoveryScreen} from './RecoveryScreen.js';
export {default as StartupGate} from './StartupGate.js';
