/** Switches tabs from anywhere: a modal screen, a card or a notification. */
import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

export const openTab = (name, params) => navigationRef.navigate(name, params);
