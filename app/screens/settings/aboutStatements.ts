export const COVERAGE_STATEMENT = {
  title: 'Great Britain',
  statement:
    'The content covers England, Scotland and Wales. Northern Ireland has its own agency, forms and domestic hours rules.',
};

export const PRIVACY_STATEMENTS = [
  {
    title: 'No adverts and no tracking',
    statement:
      'Nearside has no advertising or analytics, and sends no crash reports. If something goes wrong, you choose whether to email us.',
  },
  {
    title: 'Without an account',
    statement:
      'Your progress stays on this device. The app contacts our server only when you open a purchase or account screen, and to check a purchase you have made.',
  },
  {
    title: 'With an account',
    statement:
      'We store your email address, a scrambled form of your password, your progress and your purchases, so that they follow you to another device. Deleting your account removes your address and your progress.',
  },
  {
    title: 'Purchases',
    statement:
      'We never see your card details. We keep a record of each payment, with a random device id, so that you can restore it.',
  },
];

export const LICENCE_STATEMENTS = [
  {
    title: 'Official sources',
    statement:
      'Contains public sector information licensed under the Open Government Licence v3.0, including The Highway Code and the designs of traffic signs.',
  },
  {
    title: 'Typefaces',
    statement:
      'Inter, by the Inter Project Authors, and Doto, by the Doto Project Authors, under the SIL Open Font License 1.1.',
  },
  {
    title: 'Icons',
    statement:
      'Feather, by Cole Bemis, under the MIT License. Material Design Icons, by Pictogrammers, under the Apache License 2.0.',
  },
  {
    title: 'Software',
    statement:
      'React, React Native, Expo, React Navigation, Reanimated, Gesture Handler, TanStack Query, React Hook Form, Axios, ts-fsrs, date-fns, markdown-it and other libraries, under the MIT License. SQLite is in the public domain.',
  },
];
