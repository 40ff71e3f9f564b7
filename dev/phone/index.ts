import '@expo/metro-runtime';
import { createApp } from '@tenon/mobile';
import { registerRootComponent } from 'expo';
import { browserDevice } from './browserDevice';
import { ignoreLibraryWarnings } from './libraryWarnings';
import './phoneFrame.css';

registerRootComponent(createApp(browserDevice));
ignoreLibraryWarnings();
