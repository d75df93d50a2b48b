export const VoiceCapture = () => null;
