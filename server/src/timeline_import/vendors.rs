//! Matches the names in a cell to the event's vendors.

use std::collections::HashMap;
use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;
use uuid::Uuid;

use crate::auth::Trade;
use crate::members::Member;
use crate::text::split_words;

/// From the strongest separator to the weakest, which also occurs inside company names.
static SEPARATOR_PATTERNS: LazyLock<[Regex; 3]> = LazyLock::new(|| {
    [r"[;\n]", r",", r"(?i)[/+&]|\sand\s"].map(|pattern| Regex::new(pattern).unwrap())
});

#[derive(Default)]
pub struct VendorMatches {
    pub vendor_ids: Vec<Uuid>,
    pub unmatched_names: Vec<String>,
}

pub struct VendorIndex {
    ids_by_name: HashMap<String, Vec<Uuid>>,
    ids_by_trade: HashMap<&'static str, Vec<Uuid>>,
}

impl VendorIndex {
    pub fn new(members: &[Member]) -> Self {
        let mut names = Vec::new();
        let mut trades = Vec::new();
        for vendor in members.iter().filter(|member| member.is_current_vendor()) {
            let identifiers = [&vendor.company, &vendor.name, &vendor.email].into_iter().flatten();
            names.extend(identifiers.map(|name| (normalize_name(name), vendor.id)).unique());
            trades.extend(
                vendor
                    .trade
                    .into_iter()
                    .flat_map(list_trade_keywords)
                    .map(|keyword| (*keyword, vendor.id)),
            );
        }
        Self {
            ids_by_name: names.into_iter().into_group_map(),
            ids_by_trade: trades.into_iter().into_group_map(),
        }
    }

    pub fn match_cell(&self, cell: &str) -> VendorMatches {
        let mut matches = VendorMatches::default();
        self.collect_matches(cell, SEPARATOR_PATTERNS.as_slice(), &mut matches);
        matches.vendor_ids = matches.vendor_ids.into_iter().unique().collect();
        matches
    }

    /// Returns for each member a label that matches it: the display name, or else the address.
    pub fn create_unique_labels<'a>(&self, members: &'a [Member]) -> HashMap<Uuid, &'a str> {
        let choose_label = |member: &'a Member| match &member.email {
            Some(email) if self.match_cell(&member.display_name).vendor_ids != [member.id] => email,
            _ => &member.display_name,
        };
        members.iter().map(|member| (member.id, choose_label(member).as_str())).collect()
    }

    fn collect_matches(&self, text: &str, separators: &[Regex], matches: &mut VendorMatches) {
        let Some((separator, weaker_separators)) = separators.split_first() else { return };
        for name in
            separator.split(text).map(str::trim).filter(|name| !normalize_name(name).is_empty())
        {
            let mut name_matches = VendorMatches::default();
            match self.find_vendor(name) {
                Some(vendor_id) => name_matches.vendor_ids.push(vendor_id),
                None => self.collect_matches(name, weaker_separators, &mut name_matches),
            }
            if name_matches.vendor_ids.is_empty() {
                name_matches.unmatched_names = vec![name.to_owned()];
            }
            matches.vendor_ids.extend(name_matches.vendor_ids);
            matches.unmatched_names.extend(name_matches.unmatched_names);
        }
    }

    /// A name that fits several vendors matches none.
    fn find_vendor(&self, name: &str) -> Option<Uuid> {
        let key = normalize_name(name);
        let ids = self.ids_by_name.get(&key).or(self.ids_by_trade.get(key.as_str()))?;
        ids.iter().copied().exactly_one().ok()
    }
}

fn normalize_name(name: &str) -> String {
    split_words(name).iter().filter(|word| !["and", "the"].contains(&word.as_str())).join(" ")
}

fn list_trade_keywords(trade: Trade) -> &'static [&'static str] {
    match trade {
        Trade::Catering => &["catering", "caterer", "caterers"],
        Trade::Av => &["av", "a v", "audio visual", "audiovisual", "sound"],
        Trade::Photo => &["photo", "photos", "photographer", "photography"],
        Trade::Florist => &["florist", "floral", "florals", "flowers"],
        Trade::Rentals => &["rentals", "rental"],
        Trade::Music => &["music", "band", "dj", "musicians"],
        Trade::Other => &[],
    }
}
