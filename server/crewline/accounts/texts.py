from crewline.core.i18n import Catalogue

ACCOUNT_TEXTS = Catalogue("crewline.accounts")
