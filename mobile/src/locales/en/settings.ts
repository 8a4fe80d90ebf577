export const settings = {
  name: 'Name',
  language: 'Language',
  languageDescription: 'For the app, notifications and emails.',
  reminders: {
    heading: 'Reminders and alarms',
    title: 'Reminders',
    delivery: 'By email, and in the app while it is open. Waitlist alerts arrive the same way.',
    lead: 'Remind me',
    leadDescription: 'How long before each of your slots?',
  },
  defaultAlarmHint: 'Rings on this phone',
  permission: {
    title: 'Notifications',
    granted: {
      value: 'Allowed',
      hint: 'Timers ring with the app closed',
    },
    requestable: {
      value: 'Off',
      hint: 'Tap to allow them, so that timers can ring',
    },
    denied: {
      value: 'Blocked',
      hint: 'Timers cannot ring. Tap to open the phone’s settings',
    },
    channel_blocked: {
      value: 'Partly off',
      hint: 'Timers or alarms are muted. Tap to open the phone’s settings',
    },
    inexact: {
      value: 'May be late',
      hint: 'Tap to let timers ring on time',
    },
  },
  buildings: {
    heading: 'Your buildings',
    join: 'Join another building',
    apartmentHint: 'Your management can correct it',
    role: 'Role',
    showAll: 'Show all %{total}',
  },
  leave: {
    action: 'Leave building',
    title: 'Leave this building?',
    message:
      'Your upcoming bookings at %{building} are cancelled, and your fixed times and alerts end. To come back, you need an invitation code.',
    done: 'You have left %{building}.',
  },
  inviteManager: 'Invite a manager',
  accountHeading: 'Privacy and account',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Timers and alarms on this phone are deleted. Your bookings stay as they are.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'You leave every building and your upcoming bookings are cancelled. Your name, email address, photos and messages are deleted for good. Past bookings, feedback and reports stay, with no link to you.',
    onlyManager:
      'You are the only manager of %{buildings}. Invite another manager first, or only support can restore access.',
    moreBuildings: '%{names} and %{count} more',
    done: 'Your account has been deleted.',
  },
  version: 'Oblo %{version}',
  stored: {
    title: 'What is stored',
    intro:
      'This is everything that Oblo keeps about you, and who sees it besides you and whoever runs the server. There are no ads and no tracking.',
    audiences: {
      neighbours: 'Neighbours and management see',
      management: 'Only the management sees',
      support: 'Only support sees',
      nobody: 'Nobody else sees',
    },
    items: {
      slots: {
        title: 'Your apartment on a slot',
        text: 'The apartment and the time that you booked. Neighbours never see your name.',
      },
      warnings: {
        title: 'That a problem was reported',
        text: 'Its kind and date, until it is resolved. Neighbours do not see who reported it.',
      },
      membership: {
        title: 'Name and role',
        text: 'With your apartment, in each building that you join.',
      },
      fixedTimes: {
        title: 'Fixed time requests',
        text: 'The time, your note and the decision.',
      },
      bookings: {
        title: 'Current bookings and feedback',
        text: 'Your upcoming slots, whether you are checked in, and what you enter at check-out.',
      },
      reports: {
        title: 'Problem reports',
        text: 'Your apartment, description and photo. A photo is stored without its location.',
      },
      support: {
        title: 'Messages to support',
        text: 'They are emailed to support with your name, language and address, so that you get an answer.',
      },
      email: {
        title: 'Email address',
        text: 'For signing in, reminders and alerts. A notification is kept only until it is sent.',
      },
      preferences: {
        title: 'Settings and waitlists',
        text: 'Language, reminders and the slots that you are waiting for.',
      },
      access: {
        title: 'Access records',
        text: 'When you signed up, your open sign-ins and the invitation codes that you used or created. Against abuse, your email and IP address are kept in unreadable form for up to a day.',
      },
      phone: {
        title: 'Timers and alarms',
        text: 'They stay on this phone, with an offline copy of what you have seen, until you sign out.',
      },
      history: {
        title: 'Booking history',
        text: 'When you booked, checked in and checked out, and which slots were missed or cancelled.',
      },
    },
    deletionTitle: 'If you delete your account',
    deletion:
      'Past bookings, feedback and the text of reports stay, with no link to you or your apartment. Everything else is deleted from Oblo.',
  },
};
