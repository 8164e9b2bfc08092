import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { createStore } from './src/reducers/store';
import { Root } from './src/screens/Root';

const store = createStore(createAsyncStorage('battle-odds'));

export default function App(): ReactElement {
  return <Root store={store} />;
}
