// The text of the sign-in e-mail in each language.

import {
  SIGN_IN_LINK_LIFETIME_MINUTES as MINUTES,
  type Locale,
} from '@quadrello/shared';

export interface SignInTexts {
  subject: string;
  heading: string;
  instruction: string;
  button: string;
  validity: string;
  linkFallback: string;
  unrequestedNotice: string;
}

export const SIGN_IN_TEXTS: Record<Locale, SignInTexts> = {
  en: {
    subject: 'Your Quadrello sign-in link',
    heading: 'Your next tile is waiting',
    instruction: 'Open this link on the device where you want to sign in.',
    button: 'Sign in to Quadrello',
    validity: `The link works once, for ${MINUTES} minutes.`,
    linkFallback: 'Button not working? Copy this link into your browser:',
    unrequestedNotice:
      'Didn’t ask for this e-mail? You can ignore it. Nobody can sign in without the link.',
  },
  de: {
    subject: 'Dein Anmeldelink für Quadrello',
    heading: 'Deine nächste Kachel wartet',
    instruction:
      'Öffne diesen Link auf dem Gerät, auf dem du dich anmelden möchtest.',
    button: 'Bei Quadrello anmelden',
    validity: `Der Link funktioniert einmal und gilt ${MINUTES} Minuten.`,
    linkFallback:
      'Der Button funktioniert nicht? Kopiere diesen Link in deinen Browser:',
    unrequestedNotice:
      'Du hast diese E-Mail nicht angefordert? Dann kannst du sie ignorieren. Ohne den Link kann sich niemand anmelden.',
  },
  fr: {
    subject: 'Votre lien de connexion à Quadrello',
    heading: 'Votre prochaine tuile vous attend',
    instruction:
      'Ouvrez ce lien sur l’appareil où vous souhaitez vous connecter.',
    button: 'Se connecter à Quadrello',
    validity: `Le lien est à usage unique et valable ${MINUTES} minutes.`,
    linkFallback:
      'Le bouton ne fonctionne pas\u00A0? Copiez ce lien dans votre navigateur\u00A0:',
    unrequestedNotice:
      'Vous n’avez pas demandé cet e-mail\u00A0? Vous pouvez l’ignorer. Personne ne peut se connecter sans le lien.',
  },
  nl: {
    subject: 'Je inloglink voor Quadrello',
    heading: 'Je volgende tegel wacht op je',
    instruction: 'Open deze link op het apparaat waarop je wilt inloggen.',
    button: 'Inloggen bij Quadrello',
    validity: `De link werkt één keer en is ${MINUTES} minuten geldig.`,
    linkFallback: 'Werkt de knop niet? Kopieer deze link naar je browser:',
    unrequestedNotice:
      'Heb je deze e-mail niet aangevraagd? Dan kun je hem negeren. Zonder de link kan niemand inloggen.',
  },
  es: {
    subject: 'Tu enlace para iniciar sesión en Quadrello',
    heading: 'Tu próxima casilla te espera',
    instruction:
      'Abre este enlace en el dispositivo en el que quieras iniciar sesión.',
    button: 'Iniciar sesión en Quadrello',
    validity: `El enlace funciona una sola vez y caduca en ${MINUTES} minutos.`,
    linkFallback: '¿No funciona el botón? Copia este enlace en tu navegador:',
    unrequestedNotice:
      '¿No has pedido este correo? Puedes ignorarlo. Nadie puede iniciar sesión sin el enlace.',
  },
  it: {
    subject: 'Il tuo link di accesso a Quadrello',
    heading: 'La tua prossima tessera ti aspetta',
    instruction: 'Apri questo link sul dispositivo da cui vuoi accedere.',
    button: 'Accedi a Quadrello',
    validity: `Il link funziona una sola volta ed è valido per ${MINUTES} minuti.`,
    linkFallback: 'Il pulsante non funziona? Copia questo link nel browser:',
    unrequestedNotice:
      'Non hai richiesto questa e-mail? Puoi ignorarla. Nessuno può accedere senza il link.',
  },
  pt: {
    subject: 'O teu link de acesso ao Quadrello',
    heading: 'A tua próxima quadrícula espera por ti',
    instruction: 'Abre este link no dispositivo em que queres iniciar sessão.',
    button: 'Iniciar sessão no Quadrello',
    validity: `O link funciona uma única vez e é válido por ${MINUTES} minutos.`,
    linkFallback: 'O botão não funciona? Copia este link para o navegador:',
    unrequestedNotice:
      'Não pediste este e-mail? Podes ignorá-lo. Ninguém consegue iniciar sessão sem o link.',
  },
  pl: {
    subject: 'Twój link do logowania w Quadrello',
    heading: 'Następny kafelek już czeka',
    instruction:
      'Otwórz ten link na urządzeniu, na którym chcesz się zalogować.',
    button: 'Zaloguj się do Quadrello',
    validity: `Link działa jeden raz i jest ważny przez ${MINUTES} minut.`,
    linkFallback: 'Przycisk nie działa? Skopiuj ten link do przeglądarki:',
    unrequestedNotice:
      'To nie Twoja prośba? Możesz zignorować tę wiadomość. Bez linku nikt się nie zaloguje.',
  },
  cs: {
    subject: 'Tvůj přihlašovací odkaz do aplikace Quadrello',
    heading: 'Další dlaždice už čeká',
    instruction:
      'Otevři tento odkaz na zařízení, na kterém se chceš přihlásit.',
    button: 'Přihlásit se do Quadrella',
    validity: `Odkaz lze použít jednou a platí ${MINUTES} minut.`,
    linkFallback: 'Tlačítko nefunguje? Zkopíruj tento odkaz do prohlížeče:',
    unrequestedNotice:
      'Tento e-mail nečekáš? Můžeš ho ignorovat. Bez odkazu se nikdo nepřihlásí.',
  },
};
