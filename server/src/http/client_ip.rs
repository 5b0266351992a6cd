use std::net::{IpAddr, Ipv6Addr};

use actix_web::HttpRequest;
use actix_web::http::header;
use chrono::TimeDelta;
use ipnet::IpNet;

use crate::db::rate_limits::{self, RateLimit};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Counts `request` against the hourly limit of its client's IP address for `operation`.
pub async fn enforce_ip_limit(
    state: &AppState,
    request: &HttpRequest,
    operation: &str,
) -> ApiResult<()> {
    let client_ip = get_client_ip(request, &state.trusted_proxies)
        .ok_or_else(|| ApiError::internal("request has no peer address"))?;
    let limit = RateLimit {
        key_hmac: state.keys.compute_hmac(&[
            "ip",
            operation,
            &mask_interface_id(client_ip).to_string(),
        ]),
        max_request_count: state.requests_per_ip_per_hour,
        window: TimeDelta::hours(1),
    };
    state
        .database
        .run(move |connection| rate_limits::count_request(connection, &[limit]))
        .await
}

/// Follows `X-Forwarded-For` from the right, for as long as a trusted proxy wrote the entry.
fn get_client_ip(request: &HttpRequest, trusted_proxies: &[IpNet]) -> Option<IpAddr> {
    let mut client_ip = request.peer_addr()?.ip().to_canonical();
    let headers = request.headers().get_all(header::X_FORWARDED_FOR);
    let entries = headers.flat_map(|value| value.as_bytes().split(|&byte| byte == b','));

    for entry in entries.rev() {
        let is_trusted = trusted_proxies
            .iter()
            .any(|network| network.contains(&client_ip));
        match String::from_utf8_lossy(entry).trim().parse::<IpAddr>() {
            Ok(forwarded_ip) if is_trusted => client_ip = forwarded_ip.to_canonical(),
            _ => break,
        }
    }
    Some(client_ip)
}

/// One IPv6 client controls a whole /64.
fn mask_interface_id(ip: IpAddr) -> IpAddr {
    match ip {
        IpAddr::V4(_) => ip,
        IpAddr::V6(ip) => Ipv6Addr::from_bits(ip.to_bits() >> 64 << 64).into(),
    }
}
