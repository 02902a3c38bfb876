import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'https://api.nearside.example';

export const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? 'support@nearside.example';
