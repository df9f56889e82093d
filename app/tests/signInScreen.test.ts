import {launchApp} from './launchApp';
import {serverForTests} from './server';

const club = serverForTests({address: 'https://club.example.org'});

test('a sailor types the club’s server, mistypes it first, and signs in there', async () => {
  const {credentials} = await club.signUp();
  const {press, shows, type} = launchApp();
  await press('I understand');
  await press(/^Server/);

  await type('Server address', 'club example');
  await press('Save');
  await shows('Enter an address such as sail.example.org.');
  await type('Server address', 'clib.example.org');
  await press('Save');
  await shows(/can’t be reached/);
  await type('Server address', 'Club.example.org/app/');
  await press('Save');

  await shows('Apple: not set up on this server');
  await type('Email', credentials.email);
  await type('Password', credentials.password);
  await press('Sign in');
  await shows('Record');
});
