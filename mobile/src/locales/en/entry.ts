export const entry = {
  welcome: {
    tagline: 'Your building’s laundry room, without the paper calendar.',
    promise: 'No ads, no tracking',
    expired: 'Please sign in again. Your timers keep running.',
  },
  signIn: 'Sign in',
  email: {
    title: 'Your email',
    description:
      'We send you a code, so you need no password. Neighbours and management never see your address.',
    label: 'Email address',
    placeholder: 'name@example.ch',
    send: 'Send code',
  },
  code: {
    title: 'Check your email',
    description: 'We sent an 8-digit code to %{email}.',
    label: 'Sign-in code',
    hint: 'It is valid for 10 minutes. No email? Look in your spam folder.',
    incomplete: 'Enter all 8 digits.',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  join: {
    title: 'Join your building',
    description: 'Your management gives you the code, by letter or message.',
    code: 'Invitation code',
    codeIncomplete: 'Enter all 8 characters.',
    name: 'Your name',
    nameHint: 'Only your management sees it.',
    apartment: 'Apartment',
    apartmentPlaceholder: 'For example 3B',
    apartmentHint: 'Neighbours see it on your slots. Managers can leave it empty.',
    apartmentRequired: 'Enter your apartment, as on your lease.',
    submit: 'Join',
    anotherTitle: 'Another building',
  },
  sharedLimit: {
    title: 'You share the weekly limit',
    message:
      'Someone else has joined with apartment %{label}, so your bookings count together. If you do not live together, ask %{managerOrg} to correct the apartment.',
    continue: 'Continue',
  },
};
