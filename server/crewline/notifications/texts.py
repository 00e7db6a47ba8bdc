from crewline.core.i18n import Catalogue

NOTIFICATION_TEXTS = Catalogue("crewline.notifications")
