pub mod client_ip;
pub mod json;
pub mod middleware;
pub mod openapi;
