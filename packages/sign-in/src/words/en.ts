import { codeLength, limits } from '@tenon/domain';

export const en = {
  tagline: 'Apprenticeship booklet',
  consoleTagline: 'Admin console',
  steps: {
    signIn: {
      title: 'Welcome back',
      lead: 'Sign in with your e-mail address and password.',
      submit: 'Sign in',
      leave: 'I have an invitation code',
    },
    invitation: {
      title: 'You’re invited',
      lead: 'Enter the code from the e-mail that your training center sent you.',
      submit: 'Continue',
      leave: 'I already have an account',
    },
    forgot: {
      title: 'Forgot your password?',
      lead: 'We will e-mail you a code to choose a new one.',
      submit: 'E-mail me a code',
      leave: 'Back to sign-in',
    },
    reset: {
      title: 'Check your e-mail',
      lead: 'Enter the code from our e-mail. It works for one hour.',
      submit: 'Continue',
      leave: 'Back to sign-in',
    },
  },
  choose: {
    invitation: {
      title: 'Choose a password',
      lead: 'Welcome, {{displayName}}. This is the last step to join {{organizationName}}.',
      submit: 'Create my account',
    },
    reset: {
      title: 'Choose a new password',
      lead: 'Your other devices will be signed out.',
      submit: 'Save and continue',
    },
    back: 'Back to the code',
  },
  fields: {
    email: 'E-mail',
    emailPlaceholder: 'name@example.org',
    invitation: 'Invitation code',
    reset: 'Code',
    codeHint: `${codeLength} characters. You can paste it.`,
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    show: 'Show the password',
    hide: 'Hide the password',
  },
  guidance: {
    long: `${limits.shortestPassword} characters or more`,
    uncommon: 'Not a common password',
    common: 'Too common: others could guess it',
    tip: 'A few unrelated words make a good one.',
    states: { open: 'Not yet', met: 'Done', broken: 'Problem' },
  },
  mistakes: {
    email: 'Enter your full e-mail address.',
    code: `Enter all ${codeLength} characters of the code.`,
    noPassword: 'Enter your password.',
    wrongPassword: 'This is not your current password. If you forgot it, sign out and ask for a code.',
    shortPassword: `Use at least ${limits.shortestPassword} characters.`,
    longPassword: `Use at most ${limits.passwordLength} characters.`,
    commonPassword: 'Choose a less common password.',
  },
  codeSent:
    'If this address has an account or an open invitation, a new code is on its way. Look in your spam folder too.',
  sendAgain: 'No e-mail? Send it again',
  problems: {
    noNetwork: { title: 'There is no network', message: 'Check your connection. What you typed is kept.' },
    unexpected: { title: 'Something went wrong', message: 'What you typed is kept. Try again in a moment.' },
    wrongCode: {
      title: 'This e-mail and code don’t match',
      message: 'Check the code, and use the address that it was sent to.',
    },
    wrongPassword: {
      title: 'This e-mail and password don’t match',
      message: 'Check both. If you have forgotten your password, or never chose one, a code gets you in.',
    },
    expiredCode: {
      title: 'This is an expired code',
      message: 'No harm done: we can e-mail you a new one now.',
    },
    replacedCode: {
      title: 'A newer code was sent',
      message: 'Use the code in the newest e-mail from Tenon.',
    },
    usedInvitation: {
      title: 'Invitation code already used',
      message: 'Your account is ready, with the password that you chose.',
    },
    usedCode: { title: 'Reset code already used', message: 'Your new password is ready to use.' },
    revokedCode: {
      title: 'This code was withdrawn',
      message: 'Ask your training center if you still need access.',
    },
    tooMany: { title: 'Too many attempts', message: 'Try again in {{minutes}} min.' },
    tooManyPasswords: {
      title: 'Too many attempts',
      message: 'Try again in {{minutes}} min, or get in now with a code.',
    },
    tooManyMails: {
      title: 'Several codes were just asked for',
      message: 'Use the newest e-mail, or ask again in {{minutes}} min.',
    },
    admin: {
      title: 'Administrators use the console',
      message: 'This app is for apprentices, tutors and referents. On a computer, go to {{consoleUrl}}',
    },
    phoneUser: {
      title: 'Your booklet is in the phone app',
      message: 'This console is for administrators. Enter the same details in the Tenon app on your phone.',
    },
    unauthorized: {
      title: 'You were signed out',
      message:
        'This happens after a password change, a long absence or a sign-out from another device. Sign in to carry on: your work is kept.',
    },
    user_disabled: {
      title: 'This account is disabled',
      message: 'Your training center can enable it again.',
    },
    user_deleted: {
      title: 'This account was deleted',
      message: 'Its personal data was erased, on this device too.',
    },
  },
  remedies: {
    retry: 'Try again',
    newCode: 'Send me a new code',
    enterCode: 'Enter my code',
    signIn: 'Go to sign-in',
    getApp: 'Get the app',
    openConsole: 'Open the console',
  },
  security: {
    title: 'Password and devices',
    change: 'Change password',
    changeHint: 'Changing it also signs your other devices out.',
    changed: 'Your password is changed',
    devices: 'Other devices',
    devicesHint: 'Lost a phone, or left Tenon open somewhere? You stay signed in here.',
    signOutOthers: 'Sign out my other devices',
    confirmTitle: 'Sign out your other devices?',
    confirmBody: 'Each will need your password to open Tenon again. You stay signed in here.',
    confirm: 'Sign them out',
    signedOut: 'Your other devices are signed out',
  },
};
