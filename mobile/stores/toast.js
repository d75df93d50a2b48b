/** The short message that floats over the screen. */
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '../services/api';

export const useToast = create(() => ({ toast: null }));

export const hideToast = () => useToast.setState({ toast: null });

function show(toast, feedback) {
  Haptics.notificationAsync(feedback);
  AccessibilityInfo.announceForAccessibility(toast.message);
  useToast.setState({ toast });
}

export const toastSuccess = (message) =>
  show({ message, ok: true }, Haptics.NotificationFeedbackType.Success);

export const toastError = (error) =>
  show({ message: messageOf(error), ok: false }, Haptics.NotificationFeedbackType.Error);
