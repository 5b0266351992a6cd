//! Tests of the compiled server, each with its own PostgreSQL database, mailbox and store mock.
//! They share one binary to save link time.

mod account;
mod auth;
mod bad_input;
mod breach;
mod entitlement;
mod operation;
mod subscribe;
mod support;
mod sync;
