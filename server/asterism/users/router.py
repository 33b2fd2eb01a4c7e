from http import HTTPStatus

from fastapi import APIRouter

from asterism.auth.dependencies import CurrentUser
from asterism.database import DatabaseSession
from asterism.media.storage import AppStorage
from asterism.users.deletion import delete_user
from asterism.users.schemas import UserResponse

router = APIRouter(tags=["users"])


@router.get("/me")
def get_account(user: CurrentUser) -> UserResponse:
    """Return the signed-in user."""
    return UserResponse.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(user: CurrentUser, session: DatabaseSession, storage: AppStorage) -> None:
    """Erase all of the user's rows and files, and end their sessions."""
    delete_user(session, storage, user)
