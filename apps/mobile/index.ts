import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { nativeDevice } from './src/infrastructure/native/nativeDevice';

registerRootComponent(createApp(nativeDevice));
