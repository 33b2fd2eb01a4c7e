import json
from pathlib import Path

import pytest
from pydantic_core import to_jsonable_python

from asterism.sync.conflicts import resolve_conflict
from asterism.sync.schemas import SyncRecord

# The app's Jest suite reads the same file.
CASES = json.loads(Path(__file__).with_name("conflict_cases.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_resolves_a_shared_case(case):
    stored = SyncRecord.model_validate(case["stored"])
    incoming = SyncRecord.model_validate(case["incoming"])

    winner, conflict = to_jsonable_python(resolve_conflict(stored, incoming))

    assert winner == case[case["expected"]["winner"]]
    assert conflict == case["expected"]["conflict"]
