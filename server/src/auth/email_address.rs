use lettre::Address;
use url::Host;

use crate::error::{ApiError, ApiResult};

const MAX_LENGTH: usize = 254;

/// Normalises `input` to the form that identifies an account: trimmed, in lower case, and with
/// the domain in Punycode.
pub fn parse_email_address(input: &str) -> ApiResult<Address> {
    normalize_address(input).ok_or(ApiError::InvalidEmail)
}

fn normalize_address(input: &str) -> Option<Address> {
    if input.contains(char::is_control) {
        return None;
    }
    let (user, domain) = input.trim().split_once('@')?;
    // `lettre` alone accepts quoted names, IP literals and `localhost`.
    let Ok(Host::Domain(domain)) = Host::parse(domain) else {
        return None;
    };
    let is_valid = user.is_ascii()
        && !user.contains('"')
        && domain.contains('.')
        && !domain.ends_with('.')
        && user.len() + 1 + domain.len() <= MAX_LENGTH;
    is_valid.then(|| Address::new(user.to_ascii_lowercase(), domain).ok())?
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn trims_and_lower_cases_an_address() {
        let address = parse_email_address(" Ann+Vault@Example.COM ").unwrap();
        assert_eq!(address.to_string(), "ann+vault@example.com");
    }

    #[test]
    fn converts_an_international_domain_to_punycode() {
        let address = parse_email_address("ann@bücher.example").unwrap();
        assert_eq!(address.to_string(), "ann@xn--bcher-kva.example");
    }
}
