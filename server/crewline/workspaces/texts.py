from crewline.core.i18n import Catalogue

WORKSPACE_TEXTS = Catalogue("crewline.workspaces")
