import '@expo/metro-runtime';
import { createApp } from '@tenon/mobile';
import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';
import { browserDevice } from './browserDevice';
import { ignoreLibraryWarnings } from './libraryWarnings';
import './phoneFrame.css';

// In a browser, a list would draw its later rows in an idle callback, which Chromium can withhold from a still page.
InteractionManager.setDeadline(16);

registerRootComponent(createApp(browserDevice));
ignoreLibraryWarnings();
