import {screen} from '@testing-library/react-native';
import {darkColors} from '../../src/theme/colors.js';
import {launchApp, openTab, pressControl} from '../support/launchApp.js';

test('acceptance 11: the dark theme applies at once and stays after a relaunch', async () => {
  const getTitle = () => screen.getByRole('heading', {name: 'Settings'});
  const app = await launchApp();
  await openTab('Settings');

  await pressControl('Dark', 'radio');
  expect(getTitle()).toHaveStyle({color: darkColors.text});

  await app.relaunch();
  await openTab('Settings');
  expect(getTitle()).toHaveStyle({color: darkColors.text});
});
