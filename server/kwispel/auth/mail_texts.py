"""The wording of the account mails."""

from dataclasses import dataclass
from enum import StrEnum, auto

from kwispel.auth.models import Language


class MailKind(StrEnum):
    SIGN_IN = auto()
    REGISTRATION = auto()
    ACCOUNT_EXISTS = auto()
    ACCOUNT_DELETION = auto()
    NO_ACCOUNT = auto()


@dataclass(frozen=True, kw_only=True)
class MailText:
    subject: str
    heading: str
    introduction: str
    button_label: str | None = None
    code_label: str | None = None
    footnote: str


GREETINGS = {Language.NL: "Hoi", Language.EN: "Hi", Language.FR: "Bonjour"}

TAGLINES = {
    Language.NL: "Hondvriendelijke plekken in Nederland en België",
    Language.EN: "Dog-friendly places in the Netherlands and Belgium",
    Language.FR: "Les lieux où les chiens sont les bienvenus, aux Pays-Bas et en Belgique",
}

DUTCH_TEXTS = {
    MailKind.SIGN_IN: MailText(
        subject="{code} is je inlogcode voor Kwispel",
        heading="Log in bij Kwispel",
        introduction="Open deze link op je telefoon en je bent meteen ingelogd.",
        button_label="Inloggen bij Kwispel",
        code_label="Of vul deze code in de app in:",
        footnote="De link en de code werken één keer en zijn 10 minuten geldig. "
        "Niet aangevraagd? Dan hoef je niets te doen.",
    ),
    MailKind.REGISTRATION: MailText(
        subject="{code} is je code voor Kwispel",
        heading="Welkom bij Kwispel",
        introduction="Leuk dat je meedoet! Vul deze code in de app in en je account is klaar.",
        footnote="De code is 10 minuten geldig. Geef hem aan niemand. "
        "Niet aangevraagd? Zonder de code komt er geen account.",
    ),
    MailKind.ACCOUNT_EXISTS: MailText(
        subject="Je hebt al een account bij Kwispel",
        heading="Je hebt al een account",
        introduction="Iemand wilde met dit e-mailadres een account maken, maar je hebt er al een. "
        "Was jij dat? Log dan in met je wachtwoord, of vraag in de app een inloglink aan.",
        footnote="Er is niets aan je account veranderd. "
        "Was jij het niet? Dan hoef je niets te doen.",
    ),
    MailKind.ACCOUNT_DELETION: MailText(
        subject="Je code om je Kwispel-account te verwijderen",
        heading="Je account verwijderen",
        introduction="Vul deze code in op de webpagina om je account en je gegevens te "
        "verwijderen. Dit kun je niet ongedaan maken.",
        footnote="De code is 10 minuten geldig. Geef hem aan niemand. "
        "Niet aangevraagd? Zonder de code blijft je account bestaan.",
    ),
    MailKind.NO_ACCOUNT: MailText(
        subject="Dit e-mailadres heeft geen account bij Kwispel",
        heading="Er is niets te verwijderen",
        introduction="Iemand wilde het account van dit e-mailadres verwijderen, maar dat is er "
        "niet. Log je in met Apple of Google? Verwijder je account dan in de app, onder Profiel.",
        footnote="Niet aangevraagd? Dan hoef je niets te doen.",
    ),
}

ENGLISH_TEXTS = {
    MailKind.SIGN_IN: MailText(
        subject="{code} is your Kwispel sign-in code",
        heading="Sign in to Kwispel",
        introduction="Open this link on your phone and you are signed in straight away.",
        button_label="Sign in to Kwispel",
        code_label="Or enter this code in the app:",
        footnote="The link and the code work once, for 10 minutes. "
        "Didn't ask for this? Then there is nothing you need to do.",
    ),
    MailKind.REGISTRATION: MailText(
        subject="{code} is your Kwispel code",
        heading="Welcome to Kwispel",
        introduction="Good to have you! Enter this code in the app and your account is ready.",
        footnote="The code works for 10 minutes. Don't share it with anyone. "
        "Didn't ask for this? Without the code, no account is made.",
    ),
    MailKind.ACCOUNT_EXISTS: MailText(
        subject="You already have a Kwispel account",
        heading="You already have an account",
        introduction="Someone tried to create an account with this address, but you already have "
        "one. Was it you? Sign in with your password, or ask the app for a sign-in link.",
        footnote="Nothing about your account has changed. "
        "Wasn't it you? Then there is nothing you need to do.",
    ),
    MailKind.ACCOUNT_DELETION: MailText(
        subject="Your code to delete your Kwispel account",
        heading="Delete your account",
        introduction="Enter this code on the web page to delete your account and your data. "
        "This cannot be undone.",
        footnote="The code works for 10 minutes. Don't share it with anyone. "
        "Didn't ask for this? Without the code, your account stays.",
    ),
    MailKind.NO_ACCOUNT: MailText(
        subject="This address has no Kwispel account",
        heading="There is nothing to delete",
        introduction="Someone asked to delete the account of this address, but there is none. "
        "Do you sign in with Apple or Google? Then delete your account in the app, under Profile.",
        footnote="Didn't ask for this? Then there is nothing you need to do.",
    ),
}

FRENCH_TEXTS = {
    MailKind.SIGN_IN: MailText(
        subject="{code} est votre code de connexion Kwispel",
        heading="Connectez-vous à Kwispel",
        introduction="Ouvrez ce lien sur votre téléphone pour vous connecter aussitôt.",
        button_label="Se connecter à Kwispel",
        code_label="Ou saisissez ce code dans l'application\u00a0:",
        footnote="Le lien et le code servent une seule fois, pendant 10 minutes. "
        "Vous n'avez rien demandé\u00a0? Vous pouvez ignorer ce message.",
    ),
    MailKind.REGISTRATION: MailText(
        subject="{code} est votre code Kwispel",
        heading="Bienvenue sur Kwispel",
        introduction="Ravis de vous accueillir\u00a0! Saisissez ce code dans l'application et "
        "votre compte est prêt.",
        footnote="Le code est valable 10 minutes. Ne le donnez à personne. "
        "Vous n'avez rien demandé\u00a0? Sans ce code, aucun compte n'est créé.",
    ),
    MailKind.ACCOUNT_EXISTS: MailText(
        subject="Vous avez déjà un compte Kwispel",
        heading="Vous avez déjà un compte",
        introduction="Quelqu'un a voulu créer un compte avec cette adresse, mais vous en avez "
        "déjà un. C'était vous\u00a0? Connectez-vous avec votre mot de passe, ou demandez un lien "
        "de connexion dans l'application.",
        footnote="Rien n'a changé dans votre compte. "
        "Ce n'était pas vous\u00a0? Vous pouvez ignorer ce message.",
    ),
    MailKind.ACCOUNT_DELETION: MailText(
        subject="Votre code pour supprimer votre compte Kwispel",
        heading="Supprimer votre compte",
        introduction="Saisissez ce code sur la page web pour supprimer votre compte et vos "
        "données. Cette action est définitive.",
        footnote="Le code est valable 10 minutes. Ne le donnez à personne. "
        "Vous n'avez rien demandé\u00a0? Sans ce code, votre compte est conservé.",
    ),
    MailKind.NO_ACCOUNT: MailText(
        subject="Cette adresse n'a pas de compte Kwispel",
        heading="Il n'y a rien à supprimer",
        introduction="Quelqu'un a demandé la suppression du compte de cette adresse, mais il n'en "
        "existe pas. Vous vous connectez avec Apple ou Google\u00a0? Supprimez alors votre compte "
        "dans l'application, sous Profil.",
        footnote="Vous n'avez rien demandé\u00a0? Vous pouvez ignorer ce message.",
    ),
}

MAIL_TEXTS = {Language.NL: DUTCH_TEXTS, Language.EN: ENGLISH_TEXTS, Language.FR: FRENCH_TEXTS}
