use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use diesel::result::{DatabaseErrorKind, Error as DieselError};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub type ApiResult<T> = Result<T, ApiError>;

/// The `Display` text is the response's `message`. Only `Unavailable` and `Internal` are logged,
/// so their causes must not contain request data.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    BadRequest(String),
    #[error("email must be a deliverable address with a dotted domain name")]
    InvalidEmail,
    #[error("code does not match")]
    InvalidCode { remaining_attempt_count: i32 },
    #[error("code has expired or has no attempts left")]
    CodeExpired,
    #[error("receipt is not a purchase of a Sixfold subscription")]
    InvalidReceipt,
    #[error("a valid bearer token is required")]
    Unauthorized,
    #[error("an active subscription is required")]
    PaymentRequired,
    #[error("sync token is missing or does not match")]
    Forbidden,
    #[error("path does not exist")]
    NotFound,
    #[error("path does not support this method")]
    MethodNotSupported,
    #[error("request body was not received in time")]
    Timeout,
    #[error("ifMatch is not the current etag")]
    PreconditionFailed { current_etag: Option<Uuid> },
    #[error("{field} must be at most {max_byte_count} bytes")]
    PayloadTooLarge {
        field: &'static str,
        max_byte_count: usize,
    },
    #[error("Content-Type must be application/json")]
    UnsupportedMediaType,
    #[error("rate limit exceeded, retry in {retry_after_seconds} seconds")]
    TooManyRequests { retry_after_seconds: i32 },
    #[error("{dependency} is unavailable, retry later")]
    Unavailable {
        dependency: &'static str,
        cause: String,
    },
    #[error("internal server error")]
    Internal { cause: String },
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    data: Option<ErrorData>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "SCREAMING_SNAKE_CASE")]
enum ErrorCode {
    BadRequest,
    InvalidEmail,
    InvalidCode,
    CodeExpired,
    InvalidReceipt,
    Unauthorized,
    PaymentRequired,
    Forbidden,
    NotFound,
    MethodNotSupported,
    Timeout,
    PreconditionFailed,
    PayloadTooLarge,
    UnsupportedMediaType,
    TooManyRequests,
    InternalServerError,
    ServiceUnavailable,
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
enum ErrorData {
    InvalidCode(InvalidCodeData),
    EtagMismatch(EtagMismatchData),
    RateLimit(RateLimitData),
}

/// The `data` of `INVALID_CODE`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InvalidCodeData {
    remaining_attempt_count: i32,
}

/// The `data` of `PRECONDITION_FAILED`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EtagMismatchData {
    #[schema(required = true, value_type = Option<String>)]
    current_etag: Option<Uuid>,
}

/// The `data` of `TOO_MANY_REQUESTS`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RateLimitData {
    retry_after_seconds: i32,
}

impl ApiError {
    pub fn unavailable(dependency: &'static str, cause: impl ToString) -> Self {
        let cause = cause.to_string();
        Self::Unavailable { dependency, cause }
    }

    pub fn internal(cause: impl ToString) -> Self {
        let cause = cause.to_string();
        Self::Internal { cause }
    }

    /// The text that is safe to log.
    pub fn get_cause(&self) -> Option<String> {
        match self {
            Self::Unavailable { dependency, cause } => Some(format!("{dependency}: {cause}")),
            Self::Internal { cause } => Some(cause.clone()),
            _ => None,
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::BadRequest(_) => (Status::BAD_REQUEST, Code::BadRequest),
            Self::InvalidEmail => (Status::BAD_REQUEST, Code::InvalidEmail),
            Self::InvalidCode { .. } => (Status::BAD_REQUEST, Code::InvalidCode),
            Self::CodeExpired => (Status::BAD_REQUEST, Code::CodeExpired),
            Self::InvalidReceipt => (Status::BAD_REQUEST, Code::InvalidReceipt),
            Self::Unauthorized => (Status::UNAUTHORIZED, Code::Unauthorized),
            Self::PaymentRequired => (Status::PAYMENT_REQUIRED, Code::PaymentRequired),
            Self::Forbidden => (Status::FORBIDDEN, Code::Forbidden),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::MethodNotSupported => (Status::METHOD_NOT_ALLOWED, Code::MethodNotSupported),
            Self::Timeout => (Status::REQUEST_TIMEOUT, Code::Timeout),
            Self::PreconditionFailed { .. } => {
                (Status::PRECONDITION_FAILED, Code::PreconditionFailed)
            }
            Self::PayloadTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::UnsupportedMediaType => {
                (Status::UNSUPPORTED_MEDIA_TYPE, Code::UnsupportedMediaType)
            }
            Self::TooManyRequests { .. } => (Status::TOO_MANY_REQUESTS, Code::TooManyRequests),
            Self::Unavailable { .. } => (Status::SERVICE_UNAVAILABLE, Code::ServiceUnavailable),
            Self::Internal { .. } => (Status::INTERNAL_SERVER_ERROR, Code::InternalServerError),
        }
    }

    fn get_data(&self) -> Option<ErrorData> {
        match *self {
            Self::InvalidCode {
                remaining_attempt_count,
            } => Some(ErrorData::InvalidCode(InvalidCodeData {
                remaining_attempt_count,
            })),
            Self::PreconditionFailed { current_etag } => {
                Some(ErrorData::EtagMismatch(EtagMismatchData { current_etag }))
            }
            Self::TooManyRequests {
                retry_after_seconds,
            } => Some(ErrorData::RateLimit(RateLimitData {
                retry_after_seconds,
            })),
            _ => None,
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        let mut response = HttpResponse::build(status);
        if let Self::TooManyRequests {
            retry_after_seconds,
        } = self
        {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        response.json(ErrorBody {
            code,
            message: self.to_string(),
            data: self.get_data(),
        })
    }
}

impl From<DieselError> for ApiError {
    fn from(error: DieselError) -> Self {
        match error {
            // Every foreign key references `accounts`: the account was deleted during the request.
            DieselError::DatabaseError(DatabaseErrorKind::ForeignKeyViolation, _) => {
                Self::Unauthorized
            }
            // libpq reports a lost connection under several kinds, `Unknown` included. The primary
            // message, unlike the detail, contains no column values.
            DieselError::DatabaseError(_, information) => {
                Self::unavailable("database", information.message())
            }
            DieselError::RollbackErrorOnCommit { .. } | DieselError::BrokenTransactionManager => {
                Self::unavailable("database", error)
            }
            _ => Self::internal(error),
        }
    }
}
