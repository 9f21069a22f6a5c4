/** Creating a room, inviting to it and joining it. */
export const roomInvites = {
  openPreview: 'See what will be shared',
  nothingSentYet: 'Nothing is sent until you confirm it in the next step.',
  kinds: {
    friend: {
      name: 'Friends',
      description: 'They see when you’re busy, never the titles.',
      example: '2–4 pm · Busy',
      summary: 'Friend room · busy times only',
    },
    partner: {
      name: 'Partner',
      description: 'They see your times and their titles.',
      example: '2–4 pm · Dentist',
      summary: 'Partner room · times and titles',
    },
  },
  fields: {
    name: { label: 'Room name', placeholder: 'What do you call this group?' },
    label: { label: 'Your name', placeholder: 'As the others will see it' },
  },
  create: { title: 'New room', kind: 'Who is it for?' },
  invite: {
    title: 'Invite',
    open: 'Invite someone',
    qrCode: 'QR code of the invite',
    code: 'Invite code',
    warning: 'Anyone with this code can see the room.',
    copy: 'Copy',
    share: 'Share',
    message:
      'Let’s find a time in “{{roomName}}”. Copy this message, then in Galpi open Calendar › View Together › Join with a code.',
    opening: {
      title: 'Opening the room…',
      body: 'The invite appears here as soon as your schedule has been sent.',
    },
    delayed: {
      title: 'The invite isn’t ready yet',
      body: 'The room is saved on this phone, and its invite appears as soon as your schedule has been sent.',
    },
    closed: {
      title: 'This room has no invite now',
      body: 'Go back to the room to see why, and what to do next.',
    },
  },
  join: {
    title: 'Join a room',
    introduction:
      'Scan the QR code on a member’s phone, or paste the invite they sent. The whole message is fine.',
    scan: 'Scan a QR code',
    stopScan: 'Stop scanning',
    paste: 'Paste the invite',
    find: 'Find the room',
    privacy: 'Your name and plans aren’t sent in this step.',
    cameraDenied:
      'Galpi isn’t allowed to use the camera. Allow it in the phone’s settings, or paste the invite instead.',
    cameraFailed: 'The camera didn’t start. Try again, or paste the invite instead.',
    partnerWarning: 'Everyone in this room will read the titles of the entries you share.',
    oldCopy:
      'You’re joining afresh. The copy you shared before stays in the room until it expires, within {{dayCount}} days.',
    askForNewCode: 'The room has started over. Ask for its new code.',
    localFailure: 'The code couldn’t be checked on this phone. Nothing was sent. Try again.',
    problems: {
      noCode: {
        title: 'There’s no invite code in this',
        advice: 'A code starts with GALPI- and has seven groups of letters and digits.',
      },
      damagedCode: {
        title: 'This code is damaged',
        advice: 'Part of it is missing or mistyped. Copy the whole code again.',
      },
      multipleCodes: {
        title: 'There’s more than one code in this',
        advice: 'Keep only the code of the room you want to join.',
      },
      notFound: {
        title: 'Room not found',
        advice: 'Everyone may have left, or the room has expired. Ask a member to open it.',
      },
      full: {
        title: 'This room is full',
        advice: 'A room holds {{limit}} people. You can join once someone leaves.',
      },
      unreadable: {
        title: 'This room can’t be read',
        advice: 'Update Galpi, or ask a member to open the room, then try again.',
      },
      offline: {
        title: 'You’re offline',
        advice: 'The code is still here. Connect to the internet and try again.',
      },
      unreachable: {
        title: 'The server can’t be reached',
        advice: 'If this Wi-Fi has a login page, sign in there first, then try again.',
      },
      timeout: {
        title: 'The server took too long to answer',
        advice: 'The code is still here. Check your connection and try again.',
      },
      serverError: {
        title: 'The server is having trouble',
        advice: 'Nothing is wrong with your code. Try again in a moment.',
      },
      noRelay: {
        title: 'This build has no relay address',
        advice: 'Rooms can’t be joined in it. Everything else works as usual.',
      },
    },
  },
};
