from jinja2 import Environment, PackageLoader, StrictUndefined

environment = Environment(
    loader=PackageLoader("crewline", "."),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_path: str, /, **context: object) -> str:
    """`template_path` is relative to the `crewline` package. Values are escaped as HTML."""
    return environment.get_template(template_path).render(context)
