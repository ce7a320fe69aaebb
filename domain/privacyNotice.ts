export interface NoticeSection {
  heading: string;
  paragraphs: string[];
}

export const DELETION_SECTION: NoticeSection = {
  heading: 'Deleting your account',
  paragraphs: [
    'In Nearly, open Settings and choose Delete account. If you no longer have the app, install it again and sign in with your number.',
    'Your access ends at once. Your profile, groups, positions, invitations, contact names and error reports are erased, normally within a minute and always within 30 days. In meetings you took part in, you become "Former member". A meeting with nobody else in it is erased a week after its end.',
    'Your number stays in groups that other people saved for themselves.',
  ],
};

/** Shown in the app and on the public privacy page. */
export const PRIVACY_SECTIONS: NoticeSection[] = [
  {
    heading: 'What Nearly collects',
    paragraphs: [
      'Your phone number, your name, your meetings, your saved groups and your phone’s notification address.',
      'Your location, while you share it with an active meeting that you joined. Searching for a place or asking when to leave sends your position once, and it is not stored.',
      'The names and numbers of the contacts you choose. The rest of your address book stays on your phone.',
      'Error reports, with positions, phone numbers and codes removed.',
    ],
  },
  {
    heading: 'Who sees it',
    paragraphs: [
      'People who joined a meeting see your location and arrival time while you share, and afterwards when you arrived. Everyone invited sees your name once you join.',
      'Only the organizer sees your full number, and other guests its last four digits. If the organizer leaves before the meeting ends, the guest who joined first takes over.',
      'Nearly runs on Google Firebase, and text messages and notifications pass through delivery providers. Maps, search and routes involve nobody else. Everything is encrypted in transit, and nothing is sold or used for ads.',
    ],
  },
  {
    heading: 'How long it is kept',
    paragraphs: [
      'Only your latest position is stored, never a trail. It is erased when you pause or leave, when the meeting ends, or about 30 minutes after your phone goes quiet.',
      'Sign-in codes last 10 minutes and error reports 30 days. Your profile and groups stay until you delete your account. A past meeting stays until everyone in it has left or deleted their account.',
    ],
  },
  DELETION_SECTION,
];
