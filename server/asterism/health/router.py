from fastapi import APIRouter
from sqlalchemy import select

from asterism.database import DatabaseSession
from asterism.health.schemas import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthResponse:
    """Respond with 200 if the database answers a query, and with 503 otherwise."""
    session.execute(select(1))
    return HealthResponse(status="ok")
