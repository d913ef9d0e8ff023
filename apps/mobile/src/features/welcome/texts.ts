import { defineTexts } from '../../i18n';

export const useText = defineTexts('welcome', {
  purpose: {
    en: 'Give away what you no longer use, to a neighbour who will.',
    it: 'Quello che non usi più può servire a un vicino.',
    de: 'Was du nicht mehr brauchst, freut jemanden nebenan.',
  },
  account: { en: 'Account', it: 'Account', de: 'Konto' },
  signIn: { en: 'Sign in', it: 'Accedi', de: 'Anmelden' },
  signUp: { en: 'Create account', it: 'Crea account', de: 'Konto erstellen' },
  unreachable: {
    en: "Can't sign in right now, try again",
    it: 'Ora non è possibile accedere, riprova',
    de: 'Anmelden geht gerade nicht, versuch es noch mal',
  },
  terms: {
    en: "By creating an account you accept the community's rules.",
    it: 'Creando un account accetti le regole della comunità.',
    de: 'Mit dem Konto akzeptierst du die Regeln der Gemeinschaft.',
  },
  legal: { en: 'Rules and privacy', it: 'Regole e privacy', de: 'Regeln und Datenschutz' },
  forgot: { en: 'Forgot your password?', it: 'Password dimenticata?', de: 'Passwort vergessen?' },
  forgotHint: {
    en: 'We send you a link with which to set a new one.',
    it: 'Ti mandiamo un link per sceglierne una nuova.',
    de: 'Wir schicken dir einen Link, mit dem du ein neues wählst.',
  },
  sendLink: { en: 'Send link', it: 'Invia il link', de: 'Link senden' },
  linkSent: {
    en: 'If this address has an account, a link is on its way. It works for an hour.',
    it: 'Se questo indirizzo ha un account, il link è in arrivo. Vale un’ora.',
    de: 'Wenn es zu dieser Adresse ein Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde.',
  },
  noMail: {
    en: 'This server sends no e-mail. Ask the people who run it for a link to set a new password.',
    it: 'Questo server non invia e-mail. Chiedi a chi lo gestisce un link per scegliere una nuova password.',
    de: 'Dieser Server verschickt keine E-Mails. Bitte die Betreiber um einen Link für ein neues Passwort.',
  },
  setPassword: { en: 'Set a new password', it: 'Scegli una nuova password', de: 'Neues Passwort wählen' },
  setPasswordHint: {
    en: 'A few words in a row are easy to remember and hard to guess.',
    it: 'Qualche parola di fila si ricorda facilmente ed è difficile da indovinare.',
    de: 'Ein paar Wörter hintereinander sind leicht zu merken und schwer zu erraten.',
  },
  passwordSet: {
    en: 'Your password is changed. Sign in with the new one.',
    it: 'La password è cambiata. Accedi con quella nuova.',
    de: 'Dein Passwort ist geändert. Melde dich mit dem neuen an.',
  },
  badLink: {
    en: 'This link has expired or was already used. Ask for a new one.',
    it: 'Questo link è scaduto o è già stato usato. Chiedine uno nuovo.',
    de: 'Dieser Link ist abgelaufen oder schon benutzt. Fordere einen neuen an.',
  },
  confirmEmail: { en: 'Confirm my address', it: 'Conferma il mio indirizzo', de: 'Adresse bestätigen' },
  confirmEmailHint: {
    en: 'One tap, and we can e-mail you what you have missed.',
    it: 'Basta un tocco, e potremo scriverti quando ti sfugge qualcosa.',
    de: 'Einmal tippen, dann können wir dir mailen, was du verpasst hast.',
  },
  confirmEmailDone: {
    en: 'Your address is confirmed.',
    it: 'Il tuo indirizzo è confermato.',
    de: 'Deine Adresse ist bestätigt.',
  },
  unsubscribe: {
    en: 'Stop notification e-mails',
    it: 'Disattiva le e-mail di notifica',
    de: 'E-Mails abbestellen',
  },
  unsubscribeHint: {
    en: 'You will still find all your news in the app.',
    it: 'Le novità le trovi comunque nell’app.',
    de: 'Alles Neue findest du weiterhin in der App.',
  },
  unsubscribeDone: {
    en: 'You get no more notification e-mails. You can switch them on again in Profile.',
    it: 'Non riceverai più e-mail di notifica. Puoi riattivarle dal Profilo.',
    de: 'Du bekommst keine Mitteilungen mehr per E-Mail. Im Profil kannst du sie wieder einschalten.',
  },
  goOn: { en: 'Continue', it: 'Continua', de: 'Weiter' },
  server: { en: 'Community', it: 'Comunità', de: 'Gemeinschaft' },
  serverAddress: { en: 'Server address', it: 'Indirizzo del server', de: 'Adresse des Servers' },
  serverHint: {
    en: 'Enter the address that your town or charity gave you.',
    it: 'Inserisci l’indirizzo che ti ha dato il tuo comune o la tua associazione.',
    de: 'Gib die Adresse ein, die du von deiner Gemeinde oder deinem Verein hast.',
  },
  connect: { en: 'Connect', it: 'Collegati', de: 'Verbinden' },
  noServer: {
    en: 'No Free Goods server answers at this address.',
    it: 'A questo indirizzo non risponde nessun server Free Goods.',
    de: 'Unter dieser Adresse antwortet kein Free-Goods-Server.',
  },
});
