from asterism.schemas import ApiSchema


class Page(ApiSchema):
    row_count: int


def test_reads_camel_case_names():
    assert Page.model_validate_json('{"rowCount":3}').row_count == 3


def test_writes_camel_case_names():
    assert Page(row_count=3).model_dump_json() == '{"rowCount":3}'
