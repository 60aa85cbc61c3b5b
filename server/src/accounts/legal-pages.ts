export interface LegalPage {
  title: string;
  /** Trusted HTML: the page is rendered without escaping. */
  sections: { heading: string; text: string }[];
}

export const TERMS_PAGE: LegalPage = {
  title: 'Terms of use',
  sections: [
    {
      heading: 'Not a registry, and not legal advice',
      text: 'Mining Claims Map is independent of any government. It shows copies of public records, which can be late, incomplete or wrong. Only the provincial registry says who holds ground, when a claim is due and what it costs. Confirm there before you stake, buy, travel or let a date pass.',
    },
    {
      heading: 'Reminders, scores and worksheets',
      text: 'A reminder or alert can be delayed or lost, and you remain responsible for your deadlines. Scores and targets are calculated from public data and are not a valuation. Check every worksheet before you file it.',
    },
    {
      heading: 'In the field',
      text: 'The map gives no right to enter land, and it is not a safety or emergency tool.',
    },
    {
      heading: 'Your account and your work',
      text: 'Keep your password to yourself. Your notes, photos and records remain yours; you allow us to store them so that we can sync them to your phones. Don’t use the service to break the law, disrupt it or resell its data. Map data stays under its publishers’ licences, which are listed in Settings.',
    },
    {
      heading: 'Pro subscriptions',
      text: 'The App Store or Google Play charges the price shown when you subscribe. A subscription renews automatically unless you cancel it in the store at least 24 hours before its period ends. The store handles refunds. A subscription belongs to one account. When it ends, your saved work stays readable.',
    },
    {
      heading: 'Liability',
      text: 'As far as the law allows, the service is provided as it is, without warranty, and we are not liable for a loss that comes from relying on it. These terms take away no right that consumer law gives you.',
    },
  ],
};

export const PRIVACY_PAGE: LegalPage = {
  title: 'Privacy policy',
  sections: [
    {
      heading: 'Without an account',
      text: 'Your favourites and notes stay on your phone. Our server receives the map areas and searches that you ask for, and logs requests with their IP address to run and protect the service.',
    },
    {
      heading: 'With an account',
      text: 'We store your email address, a hash of your password, your province, and what you save: favourites and notes with their positions, photos, watched claims and areas, work records, receipts and the holder details that you enter for worksheets. We also store your subscription’s status and, if you allow notifications, your phone’s push token. Other users can’t see any of it. We don’t sell it, and the app has no advertising.',
    },
    {
      heading: 'Location, camera and calendar',
      text: 'Your location is read only while the app is open. It is sent to our server when you search near you or save something at your position. We receive only the photos that you attach. Claim dates are added to your calendar on the phone itself.',
    },
    {
      heading: 'Other companies',
      text: 'Mapbox supplies the base map, and receives map requests and usage data as its own privacy policy describes. Apple or Google takes your payment and delivers notifications; we never see your card. A mail provider delivers your sign-in codes.',
    },
    {
      heading: 'Deleting your account',
      text: 'In the app, open Tools, then Settings, then Delete account. This removes your account, records and photos from our server, from that phone, and from your other signed-in phones when they next connect. We keep only account and sign-in identifiers, without your address, so that nothing deleted can come back. It does not cancel a subscription: do that in the store. You can also contact us to see, correct or delete your information.',
    },
  ],
};
