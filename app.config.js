import {readNetworkConfig} from './src/config/network.js';

// Fails `npm start` and release builds, instead of the installed app, on an invalid environment.
export default ({config}) => {
  readNetworkConfig(process.env);
  return config;
};
