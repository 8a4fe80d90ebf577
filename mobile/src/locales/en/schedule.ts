export const schedule = {
  title: 'Schedule',
  selector: {
    title: 'Laundry rooms',
    open: '%{name}, change laundry room',
  },
  noRoom: {
    title: 'No laundry room yet',
    tenant: '%{managerOrg} has not set up a room here yet. The schedule appears as soon as there is one.',
    manager: 'Set up a room, and tenants can start booking.',
  },
  noApartment: {
    summary: 'View only, no apartment here',
    message: 'Only members with an apartment can book. If you live here, add yours in the list of members.',
    action: 'Open the list of members',
  },
  week: {
    previous: 'Previous week',
    next: 'Next week',
    days: 'Days of the week',
    range: '%{firstDay}–%{lastDate}',
    shortDate: '%{day} %{month}',
    horizon: 'Booking is open %{days} ahead, for now until %{date}.',
  },
  day: {
    freeCount: {
      one: '%{count} free slot',
      other: '%{count} free slots',
    },
    closed: 'The laundry room is closed on this day.',
    over: 'This day’s slots are over. Choose a later day.',
  },
  usage: {
    one: '%{used} of %{count} booking used',
    other: '%{used} of %{count} bookings used',
  },
  kinds: {
    free: 'Free',
    mine: 'Mine',
    taken: 'Taken',
    watched: 'Taken, alert on',
    blocked: 'Blocked',
    past: 'Over',
    beyondHorizon: 'Not open yet',
  },
  nextFree: {
    title: 'Next free slot',
    now: 'Now, until %{time}',
    none: 'Nothing is free this week or next. Tap a taken slot to be alerted if it becomes free.',
  },
  faults: {
    appliance: {
      not_working: '%{name} is not working',
      leak: '%{name} is leaking',
      door: '%{name} has a door problem',
      dirty: '%{name} needs cleaning',
      other: '%{name} has a reported problem',
    },
    room: {
      not_working: 'Something in the room is not working',
      leak: 'There is a leak in the room',
      door: 'The room’s door has a problem',
      dirty: 'The room needs cleaning',
      other: 'A problem was reported in the room',
    },
    summary: '%{total} problems reported',
    showAll: 'Show all',
    known: 'The management has been notified.',
  },
  appliances: {
    washer: {
      one: '%{count} washer',
      other: '%{count} washers',
    },
    dryer: {
      one: '%{count} dryer',
      other: '%{count} dryers',
    },
    further: {
      one: '%{count} other appliance',
      other: '%{count} other appliances',
    },
  },
  book: {
    confirm: 'Book this slot',
    confirmStarted: 'Book and check in',
    usageScope: 'Your apartment, %{week}',
    deadline: 'Check in by %{time}',
    deadlineHint: 'After that the slot is released',
    started: '%{duration} left',
    startedHint: 'You are checked in right away',
  },
  limit: {
    title: 'Weekly limit reached',
    message: {
      one: 'Each apartment gets %{count} booking a week in this room, so that everyone has a turn. Cancel yours or choose another week.',
      other:
        'Each apartment gets %{count} bookings a week in this room, so that everyone has a turn. Cancel one or choose another week.',
    },
    flatmate: 'Booked by someone in your apartment',
    nextWeek: 'Show next week',
  },
  taken: {
    byApartment: 'Taken by apartment %{label}',
    byNeighbour: 'Taken by a neighbour',
    alert: 'Alert me if free',
    waitlist: 'Join the waitlist',
    waitlistHint: 'If the slot becomes free, those waiting are notified in turn. An alert reserves nothing.',
    alertSet: 'You will be alerted if this slot becomes free.',
    started: 'This slot has begun',
    startedHint: 'If it is released early, it shows as free here.',
  },
  unavailable: {
    blocked: 'Blocked by the management',
    opensOn: 'You can book it from %{date}.',
    mine: 'This slot is yours',
    fixedHint: 'Your fixed time is booked for you once this day opens.',
    openBooking: 'Open booking',
  },
};
