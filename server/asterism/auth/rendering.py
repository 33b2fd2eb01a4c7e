from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("asterism.auth"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_template(name: str, **values: object) -> str:
    return environment.get_template(name).render(values)
