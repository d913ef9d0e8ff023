import { defineTexts } from './translations';

export const useErrorTexts = defineTexts('errors', {
  UNREACHABLE: {
    en: "Can't reach the server. Check your connection and try again.",
    it: 'Il server non risponde. Controlla la connessione e riprova.',
    de: 'Der Server antwortet nicht. Prüfe deine Verbindung und versuch es noch mal.',
  },
  VALIDATION: {
    en: "Something in your entry isn't valid.",
    it: 'Qualcosa in ciò che hai inserito non è valido.',
    de: 'Mit deiner Eingabe stimmt etwas nicht.',
  },
  PHOTO_UNREADABLE: {
    en: "This file can't be read as a photo. Try a JPEG or PNG.",
    it: 'Questo file non è una foto leggibile. Prova con un JPEG o un PNG.',
    de: 'Diese Datei ist kein lesbares Foto. Versuch es mit JPEG oder PNG.',
  },
  UNAUTHORIZED: { en: 'Please sign in again.', it: 'Accedi di nuovo.', de: 'Bitte melde dich neu an.' },
  TOKEN_EXPIRED: { en: 'Please sign in again.', it: 'Accedi di nuovo.', de: 'Bitte melde dich neu an.' },
  WRONG_CREDENTIALS: {
    en: 'Wrong e-mail or password',
    it: 'E-mail o password errata',
    de: 'E-Mail oder Passwort ist falsch',
  },
  FORBIDDEN: {
    en: "You can't do this any more.",
    it: 'Non puoi più farlo.',
    de: 'Das kannst du nicht mehr tun.',
  },
  OWN_GIFT: {
    en: 'This is your own gift.',
    it: 'Questo regalo è tuo.',
    de: 'Das ist dein eigenes Geschenk.',
  },
  NOT_FOUND: {
    en: "This doesn't exist, or not any more. Go back to see what is there now.",
    it: 'Non esiste, o non esiste più. Torna indietro per vedere che cosa c’è ora.',
    de: 'Das gibt es nicht oder nicht mehr. Geh zurück und sieh nach, was es jetzt gibt.',
  },
  EMAIL_IN_USE: {
    en: 'This e-mail is already in use',
    it: 'Questa e-mail è già in uso',
    de: 'Diese E-Mail wird schon verwendet',
  },
  ALREADY_RESERVED: { en: 'Already reserved', it: 'Già prenotato', de: 'Schon reserviert' },
  RESERVATION_LIMIT: {
    en: 'You have too many open reservations. Collect or cancel one first.',
    it: 'Hai troppe prenotazioni aperte. Ritirane o annullane una.',
    de: 'Du hast zu viele offene Reservierungen. Hol erst etwas ab oder sag eine ab.',
  },
  WRONG_STATE: {
    en: 'This is no longer possible.',
    it: 'Non è più possibile.',
    de: 'Das ist nicht mehr möglich.',
  },
  STALE: {
    en: 'This has just changed. Check it and try again.',
    it: 'È appena cambiato qualcosa. Controlla e riprova.',
    de: 'Das hat sich gerade geändert. Schau es dir an und versuch es noch mal.',
  },
  KEY_REUSED: { en: 'This was already sent.', it: 'È già stato inviato.', de: 'Das wurde schon gesendet.' },
  TOO_LARGE: {
    en: 'This is too large to send.',
    it: 'È troppo grande per essere inviato.',
    de: 'Das ist zu groß zum Senden.',
  },
  RATE_LIMITED: {
    en: 'Too many attempts. Try again later.',
    it: 'Troppi tentativi. Riprova più tardi.',
    de: 'Zu viele Versuche. Probier es später wieder.',
  },
  INTERNAL: {
    en: 'Something went wrong. Try again.',
    it: 'Qualcosa è andato storto. Riprova.',
    de: 'Etwas ist schiefgegangen. Versuch es noch mal.',
  },
  required: { en: 'Fill in this field', it: 'Compila questo campo', de: 'Füll dieses Feld aus' },
  too_short: {
    en: 'Use at least {{min}} characters',
    it: 'Usa almeno {{min}} caratteri',
    de: 'Schreib mindestens {{min}} Zeichen',
  },
  too_long: {
    en: 'Use at most {{max}} characters',
    it: 'Usa al massimo {{max}} caratteri',
    de: 'Schreib höchstens {{max}} Zeichen',
  },
  invalid_email: {
    en: 'Enter an address like name@example.org',
    it: 'Inserisci un indirizzo come nome@example.org',
    de: 'Gib eine Adresse wie name@example.org ein',
  },
  invalid_characters: {
    en: "This holds a character that can't be saved",
    it: 'Contiene un carattere che non si può salvare',
    de: 'Ein Zeichen darin lässt sich nicht speichern',
  },
  invalid: { en: "This isn't valid", it: 'Non è valido', de: 'Das ist nicht gültig' },
  OWN_CAMPAIGN: {
    en: 'This is your own campaign.',
    it: 'Questa campagna è tua.',
    de: 'Das ist deine eigene Kampagne.',
  },
  ONLY_N_NEEDED: {
    en: 'Fewer are needed by now.',
    it: 'Ormai ne servono meno.',
    de: 'Inzwischen werden weniger gebraucht.',
  },
  SUSPENDED: {
    en: 'This account is suspended.',
    it: 'Questo account è sospeso.',
    de: 'Dieses Konto ist gesperrt.',
  },
  UNAVAILABLE: {
    en: 'The server is busy. Try again in a moment.',
    it: 'Il server è occupato. Riprova tra poco.',
    de: 'Der Server ist ausgelastet. Versuch es gleich noch mal.',
  },
  too_common: {
    en: 'This password is too easy to guess. Try a few words in a row.',
    it: 'Questa password è troppo facile da indovinare. Prova con più parole di fila.',
    de: 'Dieses Passwort ist zu leicht zu erraten. Nimm ein paar Wörter hintereinander.',
  },
  wrong_password: {
    en: 'This is not your password',
    it: 'Questa non è la tua password',
    de: 'Das ist nicht dein Passwort',
  },
  tooManyPhotos: {
    en: 'This account holds the most photos allowed. Those of old gifts are freed over time.',
    it: 'Questo account ha raggiunto il numero massimo di foto. Quelle dei vecchi regali si liberano col tempo.',
    de: 'Dieses Konto hat die Höchstzahl an Fotos erreicht. Die von alten Geschenken werden mit der Zeit frei.',
  },
});
